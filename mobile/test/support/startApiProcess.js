const { fork } = require('node:child_process');

/** Jest's globalSetup. The API cannot run in a test's own process, whose globals are React Native's. */
module.exports = async function startApiProcess() {
  const child = fork(require.resolve('./apiProcess.mts'), { execArgv: ['--import', 'tsx'] });
  const { apiUrl, fixturesUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The API process exited with code ${exitCode}`)));
  });
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_FIXTURES_URL = fixturesUrl;

  // Lets Jest exit; the child then exits on the IPC disconnect.
  child.unref();
  child.channel.unref();
};
