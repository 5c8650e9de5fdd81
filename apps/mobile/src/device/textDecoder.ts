import 'expo';
import { TextDecoder as FullTextDecoder } from '@exodus/bytes/encoding.js';

// jschardet tries each likely encoding on the global TextDecoder, and the one that importing Expo
// has just installed knows only UTF-8.
Object.assign(globalThis, { TextDecoder: FullTextDecoder });
