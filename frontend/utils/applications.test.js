import { buildApplication, buildDocument } from '../../dev/fakeApi/records';
import { getMissingDocumentKinds, mergeApplicationLists, selectActionableApplications } from './applications';

test('selectActionableApplications returns those that wait for the operator, most urgent first', () => {
  const statuses = ['draft', 'under_review', 'awaiting_payment', 'approved', 'info_requested'];

  const applications = selectActionableApplications(statuses.map((status) => buildApplication({ status })));

  expect(applications.map(({ status }) => status)).toEqual(['info_requested', 'awaiting_payment', 'draft']);
});

test('getMissingDocumentKinds does not count a superseded file', () => {
  const application = buildApplication({
    requiredDocumentKinds: ['id_copy', 'insurance'],
    documents: [buildDocument({ kind: 'id_copy' }), buildDocument({ kind: 'insurance', isSuperseded: true })],
  });

  expect(getMissingDocumentKinds(application)).toEqual(['insurance']);
});

test('mergeApplicationLists keeps only the decided copy of an application that is in both lists', () => {
  const openCopy = buildApplication();
  const decidedCopy = { ...openCopy, status: 'approved' };

  expect(mergeApplicationLists([openCopy], [decidedCopy])).toEqual([decidedCopy]);
});
