import { addKeySet, addServiceAccount, startVendorMock } from '../support/vendor-mock.js';

const PACKAGE_NAME = 'test.panelkin';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PUSH_CLAIMS = { iss: 'https://google.test', aud: 'https://panelkin.test/push', sub: '1' };

/** Serves `subscriptions`, a map from purchase token to resource, or fails with `failureStatus`. */
export async function startGooglePlayMock() {
  const mock = await startVendorMock();
  const { keySetUrl, signIdToken } = addKeySet(mock);
  const clientOptions = addServiceAccount(mock, 'https://www.googleapis.com/auth/androidpublisher');
  const googlePlay = {
    subscriptions: new Map(),
    acknowledgements: [],
    failureStatus: undefined,
    signPushToken: (claims) =>
      signIdToken({ ...PUSH_CLAIMS, email: clientOptions.serviceAccount.email, ...claims }),
    storeOptions: {
      ...clientOptions,
      packageName: PACKAGE_NAME,
      testPurchasePolicy: 'limit',
      pushIdentity: { keySetUrl, issuer: PUSH_CLAIMS.iss, audience: PUSH_CLAIMS.aud },
    },
  };

  mock.app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
    const subscription = googlePlay.subscriptions.get(params.token);
    response
      .status(googlePlay.failureStatus ?? (subscription ? 200 : 400))
      .json(subscription ?? {});
  });
  mock.app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({ params }, response) => {
      googlePlay.acknowledgements.push({ ...params });
      Object.assign(googlePlay.subscriptions.get(params.token), {
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        // Google reports this only until the purchase is acknowledged.
        outOfAppPurchaseContext: undefined,
      });
      response.status(204).end();
    },
  );
  return googlePlay;
}
