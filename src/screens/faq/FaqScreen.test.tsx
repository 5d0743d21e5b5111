import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';

const mockEvaluatedModules: string[] = [];

jest.mock('minisearch', () => {
  mockEvaluatedModules.push('minisearch');
  return jest.requireActual('minisearch');
});

jest.mock('../../services/faq/faqCategories', () => {
  mockEvaluatedModules.push('faqCategories');
  return jest.requireActual('../../services/faq/faqCategories');
});

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function enterQuery(query: string) {
  await userEvent.paste(await screen.findByLabelText('Search questions'), query);
}

// A module is evaluated once per test file, so this test comes first.
it('evaluates neither the FAQ data nor MiniSearch at launch', async () => {
  await renderApp(createFakeServices());

  expect(mockEvaluatedModules).toEqual([]);
});

it('searches after the app is reopened in airplane mode', async () => {
  const services = createFakeServices();
  await renderApp(services);
  await restartApp(services, { path: 'faq', isOnline: false });

  await enterQuery('vog');
  await pressButton('Is vog bad for my health?');

  // Android fades a new screen in with the native driver, so its opacity stays 0 in Jest.
  expect(await screen.findByText(/^Sensitivity varies widely/)).toBeOnTheScreen();
});

it('returns to the topics from a search without results', async () => {
  await renderApp(createFakeServices(), 'faq');
  await enterQuery('xylophone');

  await pressButton('Browse topics');

  expect(screen.getByRole('heading', { name: 'Topics' })).toBeVisible();
});

it('lists as many questions in a category as its count states', async () => {
  await renderApp(createFakeServices(), 'faq');

  await pressButton('Hualālai, 10 questions');

  expect(await screen.findAllByRole('button', { name: /\?$/ })).toHaveLength(10);
});

it('opens a related question from an answer', async () => {
  await renderApp(createFakeServices(), 'faq/answer/806');

  await pressButton('When did Hualālai last erupt?');

  expect(await screen.findByText(/^Hualālai last erupted in 1801/)).toBeOnTheScreen();
});

it('leads from an answer to the sources of its category', async () => {
  await renderApp(createFakeServices(), 'faq/answer/806');

  await pressButton(/and their sources$/);

  expect(await screen.findAllByRole('link')).toHaveLength(7);
});

it('opens an official page from "What to do now"', async () => {
  const services = createFakeServices();
  const openWebPage = jest.spyOn(services, 'openWebPage');
  await renderApp(services, 'faq');
  await pressButton(/^Vog:/);

  await userEvent.press(await screen.findByRole('link', { name: /^Interagency Vog Dashboard/ }));

  expect(openWebPage).toHaveBeenCalledWith('https://vog.ivhhn.org');
});

it.each(['faq/answer/99999', 'faq/category/constructor', 'faq/unknown/301'])(
  'offers all questions for the invalid link %s',
  async (path) => {
    await renderApp(createFakeServices(), path);

    await pressButton('Browse all questions');

    expect(await screen.findByRole('heading', { name: 'Topics' })).toBeOnTheScreen();
  },
);
