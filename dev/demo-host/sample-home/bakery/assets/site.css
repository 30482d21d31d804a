body {
  max-width: 40rem;
  margin: 4rem auto;
  color: #3b2a1a;
  font: 1.125rem/1.6 Georgia, serif;
}
