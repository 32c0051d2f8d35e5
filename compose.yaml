# One machine: the server, and Caddy in front of it for TLS. Settings come from .env; see
# docs/hosting.md.
services:
  app:
    build: .
    env_file: .env
    environment:
      APP_MODE: production
      PORT: '3000'
      DATA_DIR: /data
      # The app publishes no port, so its only caller is the proxy, on Docker's private network.
      TRUST_PROXY: uniquelocal
    volumes:
      - data:/data
      - backups:/backups
    init: true
    stop_grace_period: 15s
    restart: unless-stopped
    logging:
      driver: local

  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?Set DOMAIN in .env} --to app:3000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data
    depends_on:
      app:
        condition: service_healthy
    restart: unless-stopped

volumes:
  data:
  backups:
  certificates:
