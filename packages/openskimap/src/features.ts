import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { JSONParser } from '@streamparser/json';
import type { z } from 'zod';

/** A fault of an export. Its message names the file and the cause. */
export class ExportError extends Error {
  constructor(path: string, problem: string) {
    super(`${path}: ${problem}`);
  }
}

export interface FeatureReader {
  /** Throws an `ExportError` that says which feature and field is wrong. */
  parse<T>(schema: z.ZodType<T>): T;
  refuse(problem: string): never;
  matches(schema: z.ZodType): boolean;
}

/** Hands over the features of a GeoJSON file one by one, holding no more than one of them. */
export async function readFeatures(
  path: string,
  onFeature: (feature: FeatureReader) => void,
  onProgress: (share: number) => void,
): Promise<void> {
  let count = 0;
  let isCollection = false;
  const parser = new JSONParser({ paths: ['$.type', '$.features.*'], keepStack: false });
  const refuse = (problem: string): never => {
    throw new ExportError(path, `Feature ${count}, ${problem}.`);
  };
  parser.onValue = ({ key, value }) => {
    if (key === 'type') {
      isCollection = value === 'FeatureCollection';
      return;
    }
    count++;
    onFeature({
      refuse,
      matches: (schema) => schema.safeParse(value).success,
      parse(schema) {
        const { data, error } = schema.safeParse(value);
        return error ? refuse(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`) : data;
      },
    });
  };

  try {
    const { size } = await stat(path);
    const stream = createReadStream(path);
    for await (const bytes of stream) {
      parser.write(bytes);
      if (size > 0) onProgress(stream.bytesRead / size);
    }
  } catch (error) {
    if (error instanceof ExportError) throw error;
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw new ExportError(path, syscall ? `Cannot read the file: ${message}` : `The file is not JSON: ${message}`);
  }
  if (!parser.isEnded) throw new ExportError(path, 'The file is not JSON, or is cut short.');
  if (!isCollection) throw new ExportError(path, 'The file is not a GeoJSON FeatureCollection.');
}
