# Copy .env.example to .env, fill it in, and run `docker compose -f compose.example.yaml up -d`.
# Put a TLS-terminating proxy in front of port 8080. In .env, 127.0.0.1 means the container:
# name a Kannel or SMTP server on the host as host.docker.internal.
services:
  server:
    build: .
    env_file: .env
    environment:
      PORT: "8080"
      LISTEN_HOST: 0.0.0.0
      # A proxy on the host reaches the container from the network's gateway.
      TRUSTED_PROXIES: 172.30.80.1
      DATABASE_URL: postgres://isara:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}@postgres/isara?sslmode=disable
      REDIS_URL: redis://redis:6379
      PHOTO_DIRECTORY: /data/photos
      METRICS_ADDRESS: ":9090"
    ports: ["127.0.0.1:8080:8080", "127.0.0.1:9090:9090"]
    extra_hosts: ["host.docker.internal:host-gateway"]
    volumes: [photos:/data/photos]
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_started }
    stop_grace_period: 35s
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: isara
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=isara]
      interval: 5s
    restart: unless-stopped

  # Redis holds nothing that must survive a restart.
  redis:
    image: redis:7
    command: [redis-server, --save, ""]
    restart: unless-stopped

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.80.0/24, gateway: 172.30.80.1 }]

volumes:
  database:
  photos:
