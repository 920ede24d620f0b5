import { showToast } from './toast';
import { getApiErrorCode } from '../../api/apiError';
import { i18n } from '../../i18n/i18n';

/** Shows the app's text for a caught `ApiError`, and rethrows any other error. */
export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: i18n.t(`errors.${getApiErrorCode(error)}`) });
}
