import type {Device} from './device';

/** The device the app is running on: see the `.ios`, `.android` and `.web` files. */
export function createDevice(): Device;
