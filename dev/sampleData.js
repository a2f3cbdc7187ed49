import { lightFormat } from 'date-fns/lightFormat';
import { sub } from 'date-fns/sub';
import { getRecipe } from '../src/content';
import { toCalendarDate } from '../src/domain/calendarDate';
import { createPantryItem } from '../src/domain/pantryItem';
import { getProcessSchedule } from '../src/domain/processSchedule';
import i18n from '../src/i18n';
import { applyLanguageSetting } from '../src/services/language';
import { addPhotos } from '../src/services/photos';
import { saveSettingsChanges } from '../src/services/settings';
import { getBatch, insertBatch } from '../src/storage/batchRepository';
import { saveJarSeals } from '../src/storage/jarSealRepository';
import { insertPantryItem } from '../src/storage/pantryItemRepository';
import samples from './sampleBatches.json';
import { drawSamplePhoto } from './samplePhoto';

const CANNER = { altitudeFt: 2500, gauge: 'dial' };
const SHELF_LIFE_MONTHS = 12;

function createSampleBatch(sample, sampleIndex, nowMs) {
  const { recipeId, jarSize, jarCount, notes = '', origin = 'local' } = sample;
  const recipe = getRecipe(recipeId);
  const [pack] = recipe.packs;
  const { method, processMinutes, psi } = getProcessSchedule({ recipe, pack, jarSize, ...CANNER });
  const finishedAt = sub(nowMs, sample.age).getTime();
  return {
    // Fixed ids keep a second load from adding the batches again.
    id: `5a3b1e00-0000-4000-8000-${String(sampleIndex).padStart(12, '0')}`,
    recipeId,
    name: i18n.t(recipe.name),
    date: toCalendarDate(finishedAt),
    pack,
    jarSize,
    jarCount,
    altitudeFt: CANNER.altitudeFt,
    gauge: method === 'pressure' ? CANNER.gauge : null,
    method,
    processMinutes,
    psi,
    sealState: sample.pantry ? 'checked' : 'pending',
    processEndedAt: sub(finishedAt, { minutes: 40 }).getTime(),
    finishedAt,
    origin,
    lot: `${lightFormat(finishedAt, 'yyMMdd')}-1`,
    notes,
  };
}

async function insertSample({ ids }, connection, batch, { pantry, unsealedJarCount = 0 }) {
  await insertBatch(connection, batch);
  if (!pantry) return;
  const sealResults = Array.from(
    { length: batch.jarCount },
    (_, index) => index >= unsealedJarCount,
  );
  await saveJarSeals(connection, batch.id, sealResults);
  await insertPantryItem(
    connection,
    createPantryItem({
      id: ids.createUuid(),
      batch,
      shelfLifeMonths: SHELF_LIFE_MONTHS,
      ...pantry,
    }),
  );
}

async function addSamplePhotos(serviceContext, batch, photoCount) {
  const { files } = serviceContext.platform;
  const { artwork } = getRecipe(batch.recipeId);
  const sourceUris = [];
  for (let photoIndex = 0; photoIndex < photoCount; photoIndex += 1) {
    const uri = `${files.cacheDirectoryUri}sample-${photoIndex}.jpg`;
    await files.writeBytes(uri, await drawSamplePhoto(artwork, { jarCount: 3 - photoIndex }));
    sourceUris.push(uri);
  }
  await addPhotos(serviceContext, { batchId: batch.id, sourceUris });
}

/** Adds a year of canning at 2,500 ft with a dial gauge, dated relative to the platform's clock. */
export async function loadSampleData(serviceContext) {
  const { database, platform } = serviceContext;
  const nowMs = platform.clock.getNowMs();
  // A batch stores its name in the language that is active when it is saved.
  applyLanguageSetting(platform, null);

  for (const [sampleIndex, sample] of samples.entries()) {
    const batch = createSampleBatch(sample, sampleIndex, nowMs);
    if (await database.read((connection) => getBatch(connection, batch.id))) continue;
    await database.write((connection) => insertSample(platform, connection, batch, sample));
    if (sample.photoCount) await addSamplePhotos(serviceContext, batch, sample.photoCount);
  }
  await saveSettingsChanges(serviceContext, {
    ...CANNER,
    shelfLifeMonths: SHELF_LIFE_MONTHS,
    disclaimerAcceptedAt: nowMs,
  });
}
