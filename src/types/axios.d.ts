import "axios";

declare module "axios" {
  interface AxiosRequestConfig {
    /** Sends the request without an access token, and passes a 401 through. */
    isAnonymous?: boolean;
    /** Set by the session interceptors: the user whose access token the request carries. */
    userId?: string;
    /** Set by the session interceptors on the one repeat that follows a 401. */
    isRetry?: boolean;
  }
}
