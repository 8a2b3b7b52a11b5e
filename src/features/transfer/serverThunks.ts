import type { AppThunk } from '../../store/types';
import { AUDIO_EXTENSIONS } from '../import/audioFormats';
import { selectIsInForeground } from '../lifecycle/slice';
import { RESERVED_BYTES } from '../storage/freeSpace';
import {
  BACKGROUND_TIMEOUT_MS,
  createAccessCode,
  findWifiAddress,
  type TransferState,
} from './model';
import {
  backgroundDeadlineChanged,
  selectIsTransferActive,
  selectTransferSession,
  serverBound,
  sessionStarted,
  transferStateChanged,
} from './slice';

/** Runs one change to the server at a time, because taps and network events can overlap. */
function changeServer(applyChange: AppThunk): AppThunk {
  return (dispatch, _getState, { logger, transferMutex }) =>
    transferMutex.runExclusive(async () => {
      try {
        await dispatch(applyChange);
      } catch (error) {
        logger.logError('Changing the transfer server failed', error);
        await dispatch(stopServer('error'));
      }
    });
}

/** Like `changeServer`, but does nothing once the session has ended. */
function changeActiveServer(applyChange: AppThunk): AppThunk {
  return changeServer(async (dispatch, getState) => {
    if (selectIsTransferActive(getState())) {
      await dispatch(applyChange);
    }
  });
}

export function startTransfer(): AppThunk {
  return changeServer(async (dispatch, getState, { secureRandom }) => {
    if (!selectIsTransferActive(getState())) {
      dispatch(sessionStarted(createAccessCode(secureRandom.generateUint32())));
      await dispatch(bindWifiAddress());
    }
  });
}

export function stopTransfer(): AppThunk {
  return changeServer(stopServer('stopped'));
}

export function handleInterfacesChange(): AppThunk {
  return changeActiveServer(bindWifiAddress());
}

/** The system has closed the socket, or is about to. */
export function handleSocketLoss(): AppThunk {
  return changeActiveServer(async dispatch => {
    await dispatch(stopServer('starting'));
    await dispatch(bindWifiAddress());
  });
}

export function handleBackgrounding(): AppThunk {
  return changeActiveServer(async (dispatch, _getState, { localNetwork, transferServer }) => {
    dispatch(backgroundDeadlineChanged(Date.now() + BACKGROUND_TIMEOUT_MS));
    transferServer.setStopTimeout(BACKGROUND_TIMEOUT_MS);
    await localNetwork.beginBackgroundTask();
  });
}

export function handleForegrounding(): AppThunk {
  return changeActiveServer(async (dispatch, getState, { localNetwork, transferServer }) => {
    const { backgroundDeadlineMs } = selectTransferSession(getState());
    dispatch(backgroundDeadlineChanged(null));
    transferServer.setStopTimeout(null);
    await localNetwork.endBackgroundTask();
    // The server's own timeout does not run once the socket is closed or the app is suspended.
    const hasExpired = backgroundDeadlineMs !== null && Date.now() >= backgroundDeadlineMs;
    await dispatch(hasExpired ? stopServer('stopped') : bindWifiAddress());
  });
}

/** Moves the server to the current Wi-Fi address, keeping its port and access code. */
function bindWifiAddress(): AppThunk {
  return async (dispatch, getState, { localNetwork }) => {
    const wifiAddress = findWifiAddress(await localNetwork.listInterfaces());
    const { state, address, backgroundDeadlineMs } = selectTransferSession(getState());
    if (state === 'running' && address === wifiAddress) {
      return;
    }
    await dispatch(stopServer(wifiAddress === null ? 'noWifi' : 'starting'));
    // A server started in the background would have no stop timeout, and one started before
    // handleForegrounding has checked backgroundDeadlineMs could belong to an expired session.
    if (wifiAddress !== null && selectIsInForeground(getState()) && backgroundDeadlineMs === null) {
      await dispatch(startServer(wifiAddress));
    }
  };
}

function startServer(wifiAddress: string): AppThunk {
  return async (dispatch, getState, { localNetwork, paths, transferServer }) => {
    const { port, accessCode } = selectTransferSession(getState());
    try {
      const boundAddress = await transferServer.start({
        address: wifiAddress,
        preferredPort: port,
        accessCode,
        acceptedExtensions: AUDIO_EXTENSIONS,
        temporaryDirectory: paths.temporaryDirectory,
        reservedBytes: RESERVED_BYTES,
      });
      dispatch(serverBound(boundAddress));
    } catch (error) {
      // If wifiAddress disappeared while binding, the event of that change binds again.
      if (findWifiAddress(await localNetwork.listInterfaces()) === wifiAddress) {
        throw error;
      }
    }
  };
}

function stopServer(nextState: Exclude<TransferState, 'running'>): AppThunk {
  return async (dispatch, _getState, { localNetwork, logger, transferServer }) => {
    dispatch(transferStateChanged(nextState));
    try {
      await transferServer.stop();
      await localNetwork.endBackgroundTask();
    } catch (error) {
      logger.logError('Stopping the transfer server failed', error);
    }
  };
}
