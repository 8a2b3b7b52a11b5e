import { findContradiction } from './findContradiction';
import { headerSchema, manifestSchema, type Manifest } from './manifest';
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from './model';

export function parseManifest(text: string): Manifest {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new BackupError('damaged', 'The manifest is not JSON', { cause: error });
  }
  const version = headerSchema.safeParse(json).data?.version;
  if (version === undefined) {
    throw new BackupError('foreign', `The manifest's format is not ${BACKUP_FORMAT}`);
  }
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version ${version} exceeds ${BACKUP_VERSION}`);
  }
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new BackupError('damaged', 'The manifest does not match its schema', {
      cause: result.error,
    });
  }
  const contradiction = findContradiction(result.data);
  if (contradiction !== null) {
    throw new BackupError('damaged', contradiction);
  }
  return result.data;
}
