import { LIBRARY } from '@stagecue/sounds';
import { services } from './services';
import { currentShow, findMissingFiles } from './show';

export async function runCheck() {
  const results = await services.storage.check(currentShow().set.id, LIBRARY);
  findMissingFiles();
  return results;
}
