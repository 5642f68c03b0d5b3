/** Entry of the child process: takes one upload and sends its EncodingResult. */
import {once} from 'node:events';
import sharp from 'sharp';
import {encodeImage} from './encodeImage.js';

sharp.concurrency(1);
const [upload] = (await once(process, 'message')) as [Uint8Array];
process.send?.(await encodeImage(upload), () => process.exit(0));
