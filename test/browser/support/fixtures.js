const { expect, test: baseTest } = require('@playwright/test');

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1'];

const isRemoteUrl = (url) => url.hostname !== '' && !LOCAL_HOSTNAMES.includes(url.hostname);

/** Playwright's `test`, which also fails on an uncaught error or a request that leaves localhost. */
const test = baseTest.extend({
  async context({ context }, runTest) {
    const remoteUrls = [];
    const pageErrors = [];
    await context.route(isRemoteUrl, (route) => {
      remoteUrls.push(route.request().url());
      return route.abort();
    });
    context.on('weberror', (webError) => pageErrors.push(webError.error()));

    await runTest(context);

    expect(remoteUrls, 'requests that left localhost').toEqual([]);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

module.exports = { expect, test };
