import type { FileSystem } from '../services/fileSystem';
import type { Journal } from '../store/Journal';
import type { CloudConnection } from './CloudConnection';
import type { FileFailures } from './FileFailures';

/** What the steps of a sync pass share. */
export interface SyncContext {
  journal: Journal;
  cloud: CloudConnection;
  fileSystem: FileSystem;
  fileFailures: FileFailures;
}
