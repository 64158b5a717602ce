/** react-native-web gives every view and text a layer of its own, which a browser then walks in every frame. */
export const UNLAYERED = { position: 'static', zIndex: 'auto' };
