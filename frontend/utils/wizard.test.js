import { buildDocument, buildDraft } from '../../dev/fakeApi/records';
import { getFirstIncompleteStep, getRouteValues, resolveStep, STEPS } from './wizard';

const TODAY = '2027-02-07';

const buildCompleteDraft = (overrides) => buildDraft({ startDate: TODAY, ...overrides });

describe('getFirstIncompleteStep', () => {
  test.each([
    ['permitType', STEPS.permit],
    ['country', STEPS.permit],
    ['vehicleId', STEPS.vehicle],
    ['entryPost', STEPS.route],
    ['exitPost', STEPS.route],
    ['startDate', STEPS.route],
  ])('without %s is step %i', (fieldName, expectedStep) => {
    expect(getFirstIncompleteStep(buildCompleteDraft({ [fieldName]: null }), TODAY)).toBe(expectedStep);
  });

  test('is the documents step while a required kind is missing', () => {
    const draft = buildCompleteDraft({ documents: [buildDocument()] });

    expect(getFirstIncompleteStep(draft, TODAY)).toBe(STEPS.documents);
  });

  test('is the route step once the start date has passed', () => {
    expect(getFirstIncompleteStep(buildCompleteDraft({ startDate: '2027-02-06' }), TODAY)).toBe(STEPS.route);
  });

  test('ignores the start date of a renewal, which the operator cannot change', () => {
    const draft = buildCompleteDraft({ kind: 'renewal', startDate: '2027-02-06' });

    expect(getFirstIncompleteStep(draft, TODAY)).toBe(STEPS.review);
  });
});

describe('resolveStep', () => {
  test('is the first step without a draft', () => {
    expect(resolveStep(undefined, STEPS.review, TODAY)).toBe(STEPS.permit);
  });

  test('defaults to the step that the server saved', () => {
    expect(resolveStep(buildCompleteDraft({ draftStep: STEPS.documents }), undefined, TODAY)).toBe(STEPS.documents);
  });

  test('prefers the requested step', () => {
    expect(resolveStep(buildCompleteDraft(), STEPS.vehicle, TODAY)).toBe(STEPS.vehicle);
  });

  test('never skips an incomplete step', () => {
    expect(resolveStep(buildCompleteDraft({ entryPost: null }), STEPS.review, TODAY)).toBe(STEPS.route);
  });
});

describe('getRouteValues', () => {
  test('defaults the exit post to the entry post, and the start date to today', () => {
    expect(getRouteValues({ entryPost: 'bw-tlokweng', exitPost: null, startDate: null }, TODAY)).toEqual({
      entryPost: 'bw-tlokweng',
      exitPost: 'bw-tlokweng',
      startDate: TODAY,
    });
  });

  test('keeps the chosen values', () => {
    const values = { entryPost: 'bw-tlokweng', exitPost: 'bw-pioneer-gate', startDate: '2027-03-01' };

    expect(getRouteValues(values, TODAY)).toEqual(values);
  });
});
