const FIRST_API_WITH_NOTIFICATION_PERMISSION = 33;

const SERVICE_OPTIONS = {
  taskName: 'Monitoring',
  taskTitle: 'Glowplug is monitoring',
  taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
  color: '#FFB020',
  linkingURI: 'glowplug://',
  // Android 14 and later crash without a type that matches the manifest.
  foregroundServiceType: ['connectedDevice'],
};

/** Android's foreground service. `backgroundActions` is react-native-background-actions. */
export function createForegroundService({ backgroundActions, permissions, apiLevel }) {
  // The task does no work. While it is pending, React Native keeps the app's timers running.
  const keepTimersRunning = () => new Promise(() => {});

  return {
    /** Starts the service, or updates the text of its notification. */
    async show(description) {
      if (backgroundActions.isRunning())
        return backgroundActions.updateNotification({ taskDesc: description });
      if (apiLevel >= FIRST_API_WITH_NOTIFICATION_PERMISSION)
        await permissions.request(permissions.PERMISSIONS.POST_NOTIFICATIONS);
      await backgroundActions.start(keepTimersRunning, {
        ...SERVICE_OPTIONS,
        taskDesc: description,
      });
    },
    stop: () => backgroundActions.stop(),
  };
}
