declare module '*.png' {
  const image: import('expo-image').ImageSource | number;
  export default image;
}
