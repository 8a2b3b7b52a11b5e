import { transcriberModule } from '../../modules/transcriber';
import type { Transcriber } from '../services/Transcriber';

export const transcriber: Transcriber = transcriberModule;
