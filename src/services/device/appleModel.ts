import {TurboModuleRegistry} from 'react-native';
import type {Spec} from 'react-native-apple-llm/lib/typescript/NativeAppleLLMModule';
import type {OnDeviceParser} from '../parser/model';
import {MODEL_INSTRUCTIONS, MODEL_RECORD} from './modelPrompt';

/** The library gives each string or number back as `{value}`, an enum bare. */
function unwrapped(answer: unknown): unknown {
  if (typeof answer !== 'object' || answer === null) {
    return answer;
  }
  return Object.fromEntries(
    Object.entries(answer).map(([key, field]) => [key, field?.value ?? field]),
  );
}

/**
 * Apple's on-device model, or null in a build without it. This goes straight
 * to the native module, because the library's entry throws when that is absent.
 */
export function findAppleModel(): OnDeviceParser | null {
  const native = TurboModuleRegistry.get<Spec>('AppleLLMModule');
  if (!native) {
    return null;
  }
  return {
    isAvailable: async () =>
      (await native.isFoundationModelsEnabled()) === 'available',
    async parse(text) {
      // A session remembers its messages, and is busy until a late one ends.
      await native.configureSession({instructions: MODEL_INSTRUCTIONS});
      return unwrapped(
        await native.generateStructuredOutput({
          structure: MODEL_RECORD,
          prompt: text,
        }),
      );
    },
  };
}
