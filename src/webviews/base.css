@font-face {
  font-family: "JetBrains Mono";
  src: url("@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf");
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-variant-ligatures: none;
  -webkit-text-size-adjust: none;
}
