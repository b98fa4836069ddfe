const DEVELOPMENT_API_PORT = 8000;

type BuildSettings = { isDevelopment: boolean; apiUrl: string | undefined };

export function getBuildSettings(): BuildSettings {
  return { isDevelopment: __DEV__, apiUrl: process.env.EXPO_PUBLIC_API_URL };
}

function normalizeApiUrl(apiUrl: string | undefined): string | undefined {
  return apiUrl?.trim().replace(/\/+$/, '');
}

function getDevelopmentApiUrl(host: string): string {
  return `http://${host.replace(/(:\d+)?([/?].*)?$/, '')}:${DEVELOPMENT_API_PORT}`;
}

/** `hostUri` is the `host:port` from which a development build loaded its JavaScript. */
export function resolvePhoneApiUrl(settings: BuildSettings, hostUri: string | undefined): string {
  const configuredUrl = normalizeApiUrl(settings.apiUrl);
  if (configuredUrl) return configuredUrl;
  if (!settings.isDevelopment) {
    throw new Error('EXPO_PUBLIC_API_URL must be set for a production phone build');
  }
  return getDevelopmentApiUrl(hostUri ?? 'localhost');
}

/** The API serves the production site, whose content security policy allows no other origin. */
export function resolveSiteApiUrl(
  settings: BuildSettings,
  pageUrl: { origin: string; host: string },
): string {
  if (!settings.isDevelopment) return pageUrl.origin;
  return normalizeApiUrl(settings.apiUrl) || getDevelopmentApiUrl(pageUrl.host);
}
