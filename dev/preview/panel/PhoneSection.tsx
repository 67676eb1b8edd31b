import type { FakeServices } from '../../fakes/createFakeServices';
import {
  PERMISSION_SETTINGS,
  RADIO_SETTINGS,
  readSetting,
  writeSetting,
} from '../phoneSettings';

export function PhoneSection({ services }: { services: FakeServices }) {
  return (
    <section>
      <h2>This phone</h2>
      <div className="switches">
        {[...RADIO_SETTINGS, ...PERMISSION_SETTINGS].map(setting => (
          <label key={setting.label}>
            <input
              type="checkbox"
              defaultChecked={readSetting(setting)}
              onChange={({ target }) => {
                writeSetting(setting, target.checked);
                setting.applyValue(services, target.checked);
              }}
            />
            {setting.label}
          </label>
        ))}
        {/* Without an opener, the new tab starts with empty sessionStorage. */}
        <a href="/" target="_blank" rel="noopener">
          Open another phone
        </a>
      </div>
    </section>
  );
}
