import {testRepositoryOn} from '../../testing/repositoryContract';
import {withTempFile} from '../../testing/tempFile';
import {openNodeDriver} from './nodeDriver';

const file = withTempFile();

describe('the repository on a file', () => {
  testRepositoryOn(async () => openNodeDriver(file()));
});
