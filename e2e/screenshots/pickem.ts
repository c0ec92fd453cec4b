import type { ManagedPredictionList } from '../../src/api/schema';
import type { Phone } from '../support/Phone';
import {
  finishGame,
  getAnswerOption,
  getTeamOption,
  listRankedMatchups,
  resolvePrediction,
  savePick,
} from '../support/pickem';
import { expect, sampleUsers, test } from '../support/screenshotTest';

function scrollToHeading(phone: Phone, name: string): Promise<void> {
  return phone.getControl(name, 'heading').evaluate(element => element.scrollIntoView());
}

test("pick'em", async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/arcade');
  await scrollToHeading(phone, 'Compete');
  await camera.capture('pickem-tiles');
  await phone.tap(/^Pick'em/);
  await camera.capture('pickem-week');
  await scrollToHeading(phone, 'Finished');
  await camera.capture('pickem-finished');
  await phone.tap('Results', 'tab');
  await camera.capture('pickem-results');
  await phone.tap(/^Oct 5/);
  await camera.capture('pickem-past-week');
});

test('settled coins', async ({ phone, server, camera }) => {
  const [{ game }] = await listRankedMatchups(server);
  await phone.launch(sampleUsers.premium, '/arcade/pickem');
  await savePick(phone, getTeamOption(phone, game.home));
  await camera.capture('pickem-all-picked');
  await phone.relaunch('/arcade/predictions');
  await savePick(phone, getAnswerOption(phone, '11 or more'));
  await phone.relaunch('/arcade/rules');
  await finishGame(server, game.id);
  await resolvePrediction(server, '11 or more');
  await phone.launch(sampleUsers.premium, '/arcade');
  await expect(phone.getControl('Nice')).toBeVisible();
  await camera.capture('pickem-settled-coins');
});

test('predictions', async ({ phone, camera }) => {
  await phone.launch(sampleUsers.fan, '/arcade/predictions');
  await camera.capture('predictions-open');
  await scrollToHeading(phone, 'Locked');
  await camera.capture('predictions-locked');
  await scrollToHeading(phone, 'Results');
  await camera.capture('predictions-resolved');

  await phone.launch(sampleUsers.insider, '/manage-predictions');
  await camera.capture('predictions-manage');
  await phone.tap(/^Resolve: Where do the women/);
  await phone.tap('Champions');
  await camera.capture('predictions-resolve');
  await phone.tap('Close sheet');
  await phone.tap('New question');
  await phone.tap('Add an option');
  await camera.capture('predictions-editor');
  await phone.tap('Publish question');
  await camera.capture('predictions-editor-errors');
});

test("pick'em query states", async ({ phone, camera }) => {
  const weekPath = '/arcade/pickem/weeks/2026-10-05';
  await camera.captureQueryStates('pickem-state', sampleUsers.fan, '/arcade/pickem', '/arcade/pickem');
  await camera.captureQueryStates('pickem-past-week', sampleUsers.fan, weekPath, weekPath);
  await camera.captureQueryStates(
    'pickem-results',
    sampleUsers.fan,
    '/arcade/pickem',
    '/arcade/pickem/weeks',
    () => phone.tap('Results', 'tab'),
  );
});

test('predictions query states', async ({ server, camera }) => {
  const path = '/arcade/predictions';
  await camera.captureQueryStates('predictions-state', sampleUsers.fan, path, path);

  const { insider } = sampleUsers;
  const { items } = await server.sendAs<ManagedPredictionList>(insider, 'GET', '/managed-predictions');
  const editorPath = `/manage-predictions/editor/${items[0].prediction.id}`;
  await camera.captureQueryStates(
    'predictions-manage',
    insider,
    '/manage-predictions',
    '/managed-predictions',
  );
  await camera.captureQueryStates('predictions-editor', insider, editorPath, '/managed-predictions');
});

test.describe('on an empty database', () => {
  test.use({ hasSampleSeason: false });

  test("pick'em and predictions empty states", async ({ phone, camera }) => {
    await phone.launch({ handle: 'first_insider', role: 'insider' }, '/arcade/pickem');
    await camera.capture('pickem-empty');
    await phone.tap('Results', 'tab');
    await camera.capture('pickem-empty-results');
    await phone.relaunch('/arcade/predictions');
    await camera.capture('predictions-empty');
    await phone.relaunch('/manage-predictions');
    await camera.capture('predictions-empty-manage');
  });
});
