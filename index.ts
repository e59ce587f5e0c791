import { getApiUrl } from "@/config/environment";
import { registerApp } from "@/registerApp";
import { deviceAdapters } from "@/services/deviceAdapters";

registerApp({ ...deviceAdapters, apiUrl: getApiUrl() });
