import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { cropPhoto, type PhotoCrop } from '../../src/features/photoEstimate/photoCrop';

/** An empty cell becomes 0: real photos have a box, but no markers or tape lengths. */
const numberSchema = z.coerce.number();

const manifestRowSchema = z.object({
  file: z.string(),
  kind: z.string(),
  shape_id: z.string(),
  view: z.string(),
  box_x0: numberSchema,
  box_y0: numberSchema,
  box_x1: numberSchema,
  box_y1: numberSchema,
  marker_x0: numberSchema,
  marker_y0: numberSchema,
  marker_x1: numberSchema,
  marker_y1: numberSchema,
  focal_length_35mm: numberSchema,
  reference_length_in: numberSchema,
  cc_in: numberSchema,
  ss_in: numberSchema,
  st_in: numberSchema,
});

export type ManifestRow = z.infer<typeof manifestRowSchema>;

/** Returns the manifest's rows, with `file` as an absolute path. */
export async function readManifest(manifestPath: string): Promise<ManifestRow[]> {
  const records = parse(await readFile(manifestPath), { columns: true });
  const rows = z.array(manifestRowSchema).parse(records);
  return rows.map((row) => ({ ...row, file: path.join(path.dirname(manifestPath), row.file) }));
}

export async function cropManifestPhoto(row: ManifestRow): Promise<PhotoCrop> {
  return cropPhoto(await readFile(row.file), {
    boundingBox: [row.box_x0, row.box_y0, row.box_x1, row.box_y1],
    referencePoints: [
      [row.marker_x0, row.marker_y0],
      [row.marker_x1, row.marker_y1],
    ],
    focalLength35mm: row.focal_length_35mm,
  });
}
