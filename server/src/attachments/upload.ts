import { LIMITS } from '@home-nursing/domain';
import type { FastifyRequest } from 'fastify';

import { describeError, invalidField, Refusal } from '../errors';

const PART_LIMITS = { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 1000 };

export interface Upload {
  fields: Record<string, unknown>;
  file: Buffer;
}

/** Reads a multipart form that has one file, named `file`. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw invalidField('file', 'must be sent as multipart/form-data.');
  const fields: Record<string, unknown> = {};
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: PART_LIMITS })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else if (part.fieldname === 'file') file = await part.toBuffer();
      else part.file.resume();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal('too_large', `The file is over ${LIMITS.uploadBytes / 1024 / 1024} MB.`);
    }
    throw new Refusal('invalid', `The multipart body can't be read: ${describeError(error)}`);
  }
  if (!file) throw invalidField('file', 'is missing from the form.');
  return { fields, file };
}
