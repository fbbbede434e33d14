import appConfig from '../../../app.json';

export const APP_VERSION = appConfig.expo.version;
export const APP_TAGLINE = appConfig.expo.description;
