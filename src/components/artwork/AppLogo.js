import { getRecipe } from '../../content';
import JarArtwork from './JarArtwork';

export default function AppLogo({ size }) {
  return <JarArtwork artwork={getRecipe('peaches').artwork} size={size} />;
}
