// expo-audio's `play` drops this promise, which rejects if the recording is stopped before it starts. A real failure
// also comes as a status update.
export const startPlayer = (player) => player.media.play().catch(() => {});
