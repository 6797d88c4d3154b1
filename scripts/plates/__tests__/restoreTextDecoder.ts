import { TextDecoder } from 'node:util';

// jest-expo installs a UTF-8-only TextDecoder, and fontkit constructs an ASCII one on import.
Object.assign(globalThis, { TextDecoder });
