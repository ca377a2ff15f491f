import { recentSearchesSlice, searchCompleted } from '../../src/store/recentSearchesSlice';
import { sessionEnded } from '../../src/store/sessionSlice';

function getSearchTextsAfter(actions) {
  return actions.reduce(recentSearchesSlice.reducer, undefined).searchTexts;
}

it('moves a repeated search to the front, ignoring case', () => {
  const actions = ['psa 10', 'jersey', 'PSA 10'].map(searchCompleted);

  expect(getSearchTextsAfter(actions)).toEqual(['PSA 10', 'jersey']);
});

it('keeps the latest 8 searches', () => {
  const actions = [...'123456789'].map(searchCompleted);

  expect(getSearchTextsAfter(actions)).toEqual([...'98765432']);
});

it('removes every search on sign-out', () => {
  expect(getSearchTextsAfter([searchCompleted('jersey'), sessionEnded()])).toEqual([]);
});
