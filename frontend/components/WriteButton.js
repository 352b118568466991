import { useConnectivity } from '../hooks/useConnectivity';
import Button from './Button';

/** A button for an action that needs the server. It is disabled while offline. */
export default function WriteButton({ isDisabled, ...buttonProps }) {
  const { isOffline } = useConnectivity();
  return <Button {...buttonProps} isDisabled={isDisabled || isOffline} />;
}
