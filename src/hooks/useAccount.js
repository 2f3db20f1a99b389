import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import * as authService from '../services/authService';
import {selectUser, userUpdated} from '../store/sessionSlice';
import {endSession, startSession} from '../store/sessionThunks';
import {showToast} from '../utils/toast';
import usePlatform from './usePlatform';

/** The signed-in organizer, or null. */
export function useUser() {
  return useSelector(selectUser);
}

export function useProviders() {
  return useQuery({
    queryKey: ['providers'],
    queryFn: authService.listProviders,
  });
}

export function useRequestSignInCode() {
  return useMutation({mutationFn: authService.requestSignInCode});
}

export function useVerifySignInCode() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: async credentials => {
      const session = await authService.verifySignInCode(credentials);
      await dispatch(startSession(session));
    },
  });
}

/** Signs in with a provider id. Its `data` is the provider's refusal, or null. */
export function useSocialLogin() {
  const dispatch = useDispatch();
  const {socialLogin} = usePlatform();
  return useMutation({
    mutationFn: async providerId => {
      const result = await socialLogin.authorize(codeChallenge =>
        authService.buildSocialLoginUrl(providerId, codeChallenge),
      );
      if (result.error) {
        return result.error === 'cancelled' ? null : result.error;
      }
      const session = await authService.exchangeSocialLoginCode(result);
      await dispatch(startSession(session));
      return null;
    },
  });
}

export function useUpdateDisplayName() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: authService.updateDisplayName,
    onSuccess: user => dispatch(userUpdated(user)),
  });
}

/** Signs out of the device at once, whether or not the server can be reached. */
export function useSignOut() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: () =>
      Promise.all([authService.signOut(), dispatch(endSession('signed_out'))]),
  });
}

export function useDeleteAccount() {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  return useMutation({
    mutationKey: ['deleteAccount'],
    mutationFn: authService.deleteAccount,
    onSuccess: async () => {
      await dispatch(endSession('account_deleted'));
      showToast(t('deletion.done'));
    },
  });
}
