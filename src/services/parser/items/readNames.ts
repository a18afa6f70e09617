import type {Source, Token} from '../tokens';
import {gatherNames} from './names';
import {settleNumbers} from './numbersInNames';
import {settlePlaces} from './placesInNames';
import type {Scene} from './scene';
import {settleWords} from './wordRoles';

/** Turns a clause's words into names, with the places and numbers that belong in them. */
export function readNames(
  source: Source,
  tokens: Token[],
  scene: Scene,
): Token[] {
  const named = gatherNames(source, settleWords(source, tokens, scene), scene);
  return settleNumbers(source, settlePlaces(source, named, scene));
}
