import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {draftValidated, fieldChanged} from '../../store/guardianSlice';
import {findFirstInvalidStep} from '../../utils/submission';

const STEP_ROUTES = {
  identity: 'IdentityStep',
  decision: 'DecisionStep',
  signature: 'SignatureStep',
};

/** Connects one of FORM_STEPS to `draft` and to the other steps. */
export default function useFormStep(step, draft) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {code, draftId, errorReportId} = useRoute().params;
  const scrollRef = useRef(null);

  useEffect(() => {
    if (errorReportId) {
      scrollRef.current.scrollToFirstError();
    }
  }, [errorReportId]);

  /** Opens the first step with an error, and returns whether there is one. */
  function reportErrors(fieldErrors) {
    Keyboard.dismiss();
    dispatch(draftValidated({draftId, fieldErrors}));
    const invalidStep = findFirstInvalidStep(fieldErrors);
    if (invalidStep) {
      const params = {code, draftId, errorReportId: Date.now()};
      navigation.popTo(STEP_ROUTES[invalidStep], params);
    }
    return invalidStep !== undefined;
  }

  return {
    step,
    scrollRef,
    reportErrors,
    fieldProps: {
      values: draft.values,
      fieldErrors: draft.fieldErrors,
      onChange: (path, value) => dispatch(fieldChanged({draftId, path, value})),
    },
    openStep: nextStep =>
      navigation.navigate(STEP_ROUTES[nextStep], {code, draftId}, {pop: true}),
  };
}
