export { decodeText, encodingOf } from '@foxleaf/core/text/decode';
