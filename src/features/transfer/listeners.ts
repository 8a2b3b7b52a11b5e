import type { AppDispatch, ThunkServices } from '../../store/types';
import { handleTransferEvent } from './handleTransferEvent';
import {
  handleBackgrounding,
  handleForegrounding,
  handleInterfacesChange,
  handleSocketLoss,
} from './serverThunks';

export function attachTransferListeners(
  dispatch: AppDispatch,
  { appLifecycle, localNetwork, transferServer }: ThunkServices,
): void {
  transferServer.subscribe(event => void dispatch(handleTransferEvent(event)));
  localNetwork.subscribe(({ type }) => {
    void dispatch(type === 'interfacesChanged' ? handleInterfacesChange() : handleSocketLoss());
  });
  appLifecycle.subscribe(lifecycleState => {
    void dispatch(lifecycleState === 'foreground' ? handleForegrounding() : handleBackgrounding());
  });
}
