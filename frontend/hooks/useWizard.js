import { useNavigation } from '@react-navigation/native';

import { resolveStep, STEPS } from '../utils/wizard';
import { useAgencyDate } from './useAgencyDate';
import { useDeleteDraftMutation, useSaveDraftMutation, useSubmitApplicationMutation } from './useApplications';
import { useDraftEdits } from './useDraftEdits';

const FIELD_NAMES = ['permitType', 'country', 'vehicleId', 'entryPost', 'exitPost', 'startDate'];

/**
 * The state of the application wizard. `draft` is the server's copy, absent until step 1 is saved; the input that the
 * server does not have yet, and the visible step, are kept on the phone.
 */
export function useWizard(applicationId, draft) {
  const navigation = useNavigation();
  const today = useAgencyDate();
  const { edits, updateEdits, clearEdits } = useDraftEdits(applicationId ?? 'new');
  const saveMutation = useSaveDraftMutation(applicationId);
  const submitMutation = useSubmitApplicationMutation();
  const deleteMutation = useDeleteDraftMutation();

  const step = resolveStep(draft, edits.step, today);
  const values = Object.fromEntries(FIELD_NAMES.map((name) => [name, edits[name] ?? draft?.[name]]));

  function changeValues(changes) {
    if (saveMutation.isError) saveMutation.reset();
    updateEdits(changes);
  }

  function openStep(targetStep, { returnsToReview = false } = {}) {
    if (saveMutation.isError) saveMutation.reset();
    if (submitMutation.isError) submitMutation.reset();
    updateEdits({ step: targetStep, returnsToReview });
  }

  function handleStepSaved(savedDraft, savedFields) {
    if (!applicationId) {
      clearEdits();
      navigation.setParams({ applicationId: savedDraft.id });
      return;
    }
    // Border posts belong to a country, so unsaved ones do not survive its change.
    const obsoleteNames = [
      ...Object.keys(savedFields),
      ...(savedDraft.country === draft.country ? [] : ['entryPost', 'exitPost']),
    ];
    updateEdits({
      ...Object.fromEntries(obsoleteNames.map((name) => [name, null])),
      step: resolveStep(savedDraft, savedDraft.draftStep, today),
      returnsToReview: false,
    });
  }

  function saveStep(fields) {
    const draftStep = edits.returnsToReview ? STEPS.review : step + 1;
    saveMutation.mutate({ ...fields, draftStep }, { onSuccess: (savedDraft) => handleStepSaved(savedDraft, fields) });
  }

  function submitDraft() {
    submitMutation.mutate(applicationId, {
      onSuccess() {
        clearEdits();
        navigation.replace('Payment', { applicationId, shouldStart: true });
      },
    });
  }

  function deleteDraft() {
    deleteMutation.mutate(applicationId, { onSuccess: () => navigation.pop() });
  }

  return {
    draft,
    step,
    values,
    today,
    saveMutation,
    submitMutation,
    deleteMutation,
    changeValues,
    openStep,
    saveStep,
    submitDraft,
    deleteDraft,
  };
}
