import { createElement } from 'react';
import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import { SERVER_URL } from '@/constants/configuration';
import { i18n } from '@/locales/i18n';
import { restoreLanguage } from '@/locales/language';
import { createServices } from '@/services/createServices';
import { createDevice } from '@/services/device/createDevice';

// Outside React, so that alarms ring while no screen is mounted.
const device = createDevice();
const services = createServices({ device, serverUrl: SERVER_URL, t: i18n.t });
void restoreLanguage(device.tools.storage);
services.start();

registerRootComponent(() => createElement(Root, { services }));
