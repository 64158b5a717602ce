export const startPlayer = (player) => player.play();
