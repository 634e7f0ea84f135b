import { useServices } from "@/services/ServicesContext";
import { Image, type ImageProps } from "expo-image";

interface RemoteImageProps {
    /** A path from the API, such as a signed photo URL, or the URI of a local file. */
    url: string;
    /** Omit it for a decorative image. */
    label?: string;
    contentFit?: ImageProps["contentFit"];
    style: ImageProps["style"];
}

export function RemoteImage({
    url,
    label,
    contentFit,
    style,
}: RemoteImageProps) {
    const { apiUrl } = useServices();
    const uri = url.startsWith("/") ? apiUrl + url : url;
    return (
        <Image
            source={{ uri }}
            recyclingKey={uri}
            accessible={label !== undefined}
            accessibilityLabel={label ?? ""}
            contentFit={contentFit}
            transition={150}
            style={style}
        />
    );
}
