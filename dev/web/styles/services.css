.mail-view {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

.skeleton div:empty {
  animation: shimmer 0.8s ease-in-out infinite alternate;
}

@keyframes shimmer {
  from {
    background-color: var(--bone);
  }
  to {
    background-color: var(--shine);
  }
}
