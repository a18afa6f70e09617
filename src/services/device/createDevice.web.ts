import {commonParts} from './commonParts';
import type {Device} from './device';
import {createLocalDevice} from './localDevice';

export function createDevice(): Device {
  return {...createLocalDevice(), ...commonParts(), deliversAlerts: false};
}
