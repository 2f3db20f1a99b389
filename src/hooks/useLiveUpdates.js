import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {buildApiUrl, getSessionToken} from '../services/api';
import {getUser} from '../services/authService';
import {openLiveConnection} from '../services/liveConnection';
import {removeEventData} from '../store/eventThunks';
import {userUpdated} from '../store/sessionSlice';
import {endSession} from '../store/sessionThunks';
import {applyResponseCreated} from './liveMessages';
import {invalidateEvent, refetchUnderKey} from './cacheUpdates';
import {eventKeys} from './queryKeys';
import {useUser} from './useAccount';
import useIsOnline from './useIsOnline';
import usePlatform from './usePlatform';

/** Keeps the signed-in account's cached data current through the WebSocket. */
export default function useLiveUpdates() {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const {pushService} = usePlatform();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();

  function notifyResponse({eventId, eventTitle, response}) {
    const answer = response.authorized ? 'authorized' : 'declined';
    const event = queryClient
      .getQueryData(eventKeys.list)
      ?.find(({id}) => id === eventId);
    pushService.showNotification({
      id: response.id,
      eventId,
      title: eventTitle,
      body: t(`notification.${answer}`, {
        name: response.participantName,
        context: event?.kind,
      }),
      channelName: t('newResponses'),
    });
  }

  function refetchAccount() {
    refetchUnderKey(queryClient, eventKeys.all);
    queryClient.prefetchQuery({
      queryKey: ['user'],
      queryFn: async () => dispatch(userUpdated(await getUser())),
    });
  }

  const handleMessage = useEffectEvent(message => {
    switch (message.type) {
      case 'ready':
        refetchAccount();
        break;
      case 'response_created':
        applyResponseCreated(queryClient, message);
        if (message.response.source !== 'paper') {
          notifyResponse(message);
        }
        break;
      case 'responses_changed':
      case 'event_changed':
        invalidateEvent(queryClient, message.eventId);
        break;
      case 'event_deleted':
        dispatch(removeEventData(message.eventId));
        break;
    }
  });

  useEffect(() => {
    if (!userId || !isOnline) {
      return undefined;
    }
    const connection = openLiveConnection({
      url: buildApiUrl('/ws').replace(/^http/, 'ws'),
      token: getSessionToken(),
      onMessage: message => handleMessage(message),
      onSessionEnd: () => {
        // Deleting the account closes the socket before its request completes.
        if (!queryClient.isMutating({mutationKey: ['deleteAccount']})) {
          dispatch(endSession('expired'));
        }
      },
    });
    // A socket can die unnoticed while the app is suspended.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        connection.reconnect();
      }
    });
    return () => {
      subscription.remove();
      connection.close();
    };
  }, [userId, isOnline, dispatch, queryClient]);
}
