import { Buffer } from 'buffer';

// jszip takes a stream as input only if it finds this global when it loads.
if (!Reflect.get(globalThis, 'Buffer')) Object.assign(globalThis, { Buffer });
