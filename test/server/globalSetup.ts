// Several test files run the release build, and a second build would delete it under them.
export { buildReleaseServer as setup } from '../support/serverProcess';
