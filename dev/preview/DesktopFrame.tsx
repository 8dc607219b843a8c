import { formatContact } from '../../src/services/auth/contacts';
import {
  isSwitchOn,
  setSwitch,
  type SwitchName,
} from '../device/browser/previewSettings';
import { testLogins } from '../testLogins';

/** On a wide window: the app in a phone-sized frame, beside the test logins and the dev inbox. */
export function DesktopFrame() {
  return (
    <div className="desktop">
      <iframe className="phone" title="Tallygate" src={window.location.href} />
      <aside className="panel">
        <h2>Test logins</h2>
        <ul>
          {Object.values(testLogins).map(({ description, mobile }) => (
            <li key={mobile}>
              <code>{formatContact(mobile)}</code> {description}
            </li>
          ))}
        </ul>
        <h2>Phone</h2>
        <SwitchInput name="offline" label="Airplane mode" />
        <SwitchInput name="cameraDenied" label="Camera access denied" />
        <iframe title="Dev inbox" src="/inbox/" />
      </aside>
    </div>
  );
}

function SwitchInput({ name, label }: { name: SwitchName; label: string }) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isSwitchOn(name)}
        onChange={event => setSwitch(name, event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}
