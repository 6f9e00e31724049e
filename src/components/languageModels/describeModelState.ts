import { t } from '../../i18n';
import type { LanguageModel } from '../../models/languageModel';
import {
  describeTransfer,
  isTransferState,
} from '../downloads/transferControls';

export function describeModelState({
  state,
  storedBytes,
  sizeBytes,
}: LanguageModel): string {
  return isTransferState(state)
    ? describeTransfer(state, storedBytes / sizeBytes)
    : t(`languageModels.state.${state}`);
}
