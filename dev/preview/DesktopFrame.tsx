import { useAsyncValue } from '../../src/hooks/useAsyncValue';
import { formatContact } from '../../src/services/auth/contacts';
import {
  isSwitchOn,
  setSwitch,
  type SwitchName,
} from '../device/browser/previewSettings';
import { listSampleSiteCodes } from '../sampleData/listSampleSiteCodes';
import { testLogins } from '../testLogins';

const loadSiteCodes = () =>
  listSampleSiteCodes({ apiUrl: '/api', controlUrl: '/inbox' });

/** On a wide window: the app in a phone-sized frame, beside the test logins and the dev inbox. */
export function DesktopFrame() {
  const siteCodes = useAsyncValue(loadSiteCodes);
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
        <h2>Site codes</h2>
        <ul>
          {siteCodes?.map(({ code, name }) => (
            <li key={code}>
              <code>{code}</code> {name}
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
