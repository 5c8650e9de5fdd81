export { encodingOf } from '@foxleaf/core/text/decode';
