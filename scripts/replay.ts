import {readFileSync} from 'node:fs';
import {type Conversation, replay} from '../src/services/chat/replay';
import {openNodeDriver} from '../src/services/storage/nodeDriver';

async function replayFile(file: string | undefined): Promise<void> {
  if (!file) {
    throw new Error('Usage: npm run -s replay -- FILE');
  }
  const lines = new TextDecoder().decode(readFileSync(file)).split('\n');
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') {
      continue;
    }
    try {
      const conversation: Conversation = JSON.parse(line);
      const turns = await replay(conversation, openNodeDriver());
      console.log(JSON.stringify({id: conversation.id, turns}));
    } catch (error) {
      throw new Error(`${file}, line ${index + 1}: ${error}`);
    }
  }
}

replayFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
