import { useTranslation } from 'react-i18next';
import { GAUGES } from '../../domain/gauges';
import { getMethod, getProcessSchedule, getScheduleBrackets } from '../../domain/processSchedule';
import { getPackTables } from '../../domain/recipeTables';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../AppText';
import SourceLink from '../SourceLink';
import Table from '../Table';
import TitledCard from '../TitledCard';
import DialSourceNote from './DialSourceNote';
import { getPackLabelKey } from './packLabel';

/** One row per bracket. `getValueTexts(altitudeFt)` returns the texts of its other columns. */
function BracketTable({ headerCells, brackets, altitudeFt, getValueTexts }) {
  const { t } = useTranslation();
  const { formatAltitudeRangeParts } = useFormatters();

  const rows = brackets.map((bracket) => {
    const isHighlighted = bracket.minFt <= altitudeFt && altitudeFt <= bracket.maxFt;
    const rangeCell = {
      ...formatAltitudeRangeParts(bracket),
      note: isHighlighted && t('recipeDetail.yourAltitude'),
    };
    const valueCells = getValueTexts(bracket.maxFt).map((text) => ({ text }));
    return { cells: [rangeCell, ...valueCells], isHighlighted };
  });
  return <Table headerCells={headerCells} rows={rows} />;
}

function WaterBathTables({ recipe, altitudeFt }) {
  const { t } = useTranslation();
  const { formatJarSizeParts, formatMinutes } = useFormatters();

  return getPackTables(recipe).map((table) => (
    <BracketTable
      key={table.pack}
      headerCells={[{ text: t(getPackLabelKey(table)) }, ...table.jarSizes.map(formatJarSizeParts)]}
      brackets={getScheduleBrackets({ method: 'waterBath' })}
      altitudeFt={altitudeFt}
      getValueTexts={(rowAltitudeFt) =>
        table.jarSizes
          .map((jarSize) =>
            getProcessSchedule({ recipe, pack: table.pack, jarSize, altitudeFt: rowAltitudeFt }),
          )
          .map(({ processMinutes }) => formatMinutes(processMinutes))
      }
    />
  ));
}

function PressureTables({ recipe, altitudeFt }) {
  const { t } = useTranslation();
  const { formatPressure } = useFormatters();
  const [{ pack, jarSizes }] = getPackTables(recipe);
  const getPsi = (lookup) =>
    getProcessSchedule({ recipe, pack, jarSize: jarSizes[0], ...lookup }).psi;

  return (
    <>
      <AppText color="secondaryText">{t('recipeDetail.sameMinutes')}</AppText>
      {GAUGES.map((gauge) => (
        <BracketTable
          key={gauge}
          headerCells={[
            { text: t(`common.gauge.${gauge}`) },
            { text: t('recipeDetail.pressureColumn') },
          ]}
          brackets={getScheduleBrackets({ method: 'pressure', gauge })}
          altitudeFt={altitudeFt}
          getValueTexts={(rowAltitudeFt) => [
            formatPressure(getPsi({ gauge, altitudeFt: rowAltitudeFt })),
          ]}
        />
      ))}
      <DialSourceNote />
    </>
  );
}

/** The whole table as published, without the dial correction, for comparison with the source. */
export default function PublishedTablesCard({ recipe, altitudeFt }) {
  const { t } = useTranslation();
  const Tables = getMethod(recipe) === 'pressure' ? PressureTables : WaterBathTables;
  return (
    <TitledCard title={t('recipeDetail.fullTable')}>
      <Tables recipe={recipe} altitudeFt={altitudeFt} />
      <SourceLink citation={recipe.sourceCitation} url={recipe.sourceUrl} />
    </TitledCard>
  );
}
