export interface DisplayService {
    /** Keeps the display on until the returned function is called. */
    keepAwake(): () => void;
    hideSplashScreen(): void;
}
